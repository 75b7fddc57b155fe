import { readdirSync } from 'node:fs';

const SERVER_MODULES = 'apps/server/src/modules';
const APP_SOURCE = 'apps/mobile/src';

/** A server module may import only modules in later layers, and only through their index.ts. */
const SERVER_MODULE_LAYERS = [
  ['dashboards', 'unit-accounts', 'unit-removal', 'unit-transfers', 'exports', 'roster-import'],
  ['member-removal', 'email-changes', 'payment-moves'],
  ['daily-reports', 'meetings', 'payment-webhooks', 'statements', 'reminders'],
  ['dues', 'join-requests'],
  ['autopay'],
  ['payments', 'requests', 'violations', 'events', 'announcements'],
  ['ledger', 'documents', 'letters'],
  ['notifications'],
  ['communities'],
  ['audit-log', 'attachments'],
  ['auth', 'files'],
];

function listEntries(directory) {
  return readdirSync(new URL(`../${directory}`, import.meta.url));
}

function listOtherEntries(directory, excludedNames) {
  return listEntries(directory)
    .filter((name) => !excludedNames.includes(name))
    .map((name) => `${directory}/${name}`);
}

function createServerModuleZone(moduleName) {
  const layerIndex = SERVER_MODULE_LAYERS.findIndex((layer) => layer.includes(moduleName));
  if (layerIndex < 0) {
    throw new Error(`SERVER_MODULE_LAYERS does not list a module: moduleName=${moduleName}`);
  }
  const lowerModules = SERVER_MODULE_LAYERS.slice(layerIndex + 1).flat();
  return {
    target: `${SERVER_MODULES}/${moduleName}`,
    from: SERVER_MODULES,
    except: [moduleName, ...lowerModules.map((name) => `${name}/index.ts`)],
    message: 'Import only the index.ts of a module in a lower layer (see lint/import-zones.js).',
  };
}

function createAppFeatureZone(featureName) {
  return {
    target: `${APP_SOURCE}/features/${featureName}`,
    from: `${APP_SOURCE}/features`,
    except: [featureName],
    message: 'Features must not import each other. Move shared code to components/.',
  };
}

function createEntryPointZones(workspace) {
  return [
    {
      target: `${workspace}/src`,
      from: [`${workspace}/dev`, `${workspace}/test`],
      message: 'src/ must not import dev/ or test/.',
    },
    {
      target: listOtherEntries(`${workspace}/src`, ['adapters', 'main.ts']),
      from: `${workspace}/src/adapters`,
      message: 'Only entry points import adapters.',
    },
  ];
}

export const importZones = [
  ...listEntries(SERVER_MODULES).map(createServerModuleZone),
  ...listEntries(`${APP_SOURCE}/features`).map(createAppFeatureZone),
  ...['apps/server', 'apps/mobile'].flatMap(createEntryPointZones),
  {
    target: listOtherEntries(APP_SOURCE, ['features', 'navigation']),
    from: `${APP_SOURCE}/features`,
    message: 'Only navigation/ imports features.',
  },
  {
    target: `${APP_SOURCE}/ui`,
    from: listOtherEntries(APP_SOURCE, ['ui']),
    message: 'ui/ must not depend on the rest of the app.',
  },
];
