import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type KyselyConfig,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type PostgresPool,
  type QueryCompiler,
  type QueryResult,
  type RootOperationNode,
  type UnknownRow,
} from 'kysely';
import { mapInSlices } from '../concurrency/slices';

/** Converts the keys of results only, and lets other requests run during a long one. */
class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return { ...result, rows: await mapInSlices(result.rows, (row) => this.mapRow(row)) };
  }

  toSnakeCase(identifier: string): string {
    return this.snakeCase(identifier);
  }
}

/** One instance, because it caches the names that it has converted. */
const plugin = new CamelCaseResultPlugin();

/** Converts identifiers as the SQL is written. `CamelCasePlugin` would first copy each query's whole syntax tree. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(plugin.toSnakeCase(identifier));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** Names are camelCase in queries and results, and snake_case in PostgreSQL. */
export function createNameMappingConfig(pool: PostgresPool): KyselyConfig {
  return { dialect: new SnakeCaseDialect({ pool }), plugins: [plugin] };
}
