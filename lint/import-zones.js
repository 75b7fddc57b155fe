import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

const SERVER_MODULES = 'apps/server/src/modules';
const APP_SOURCE = 'apps/mobile/src';

/** A server module may import only modules in later layers, and only through their index.ts. */
const SERVER_MODULE_LAYERS = [
  ['dashboards', 'closed-months', 'units', 'unit-removal', 'unit-transfers', 'exports', 'roster-import'],
  ['members', 'email-changes', 'payment-moves', 'resale-statements'],
  ['bank-imports'],
  ['bank-transactions'],
  ['accounting-setup'],
  ['daily-reports', 'meeting-notices', 'payment-webhooks', 'reminders'],
  ['meetings'],
  ['elections', 'proxies'],
  ['voter-rolls'],
  ['treasurer-reports', 'year-end'],
  ['budgets'],
  ['special-assessments'],
  ['dues', 'bills', 'pay-links', 'join-requests'],
  ['debt-collections'],
  ['autopay', 'processor-transactions', 'statements'],
  ['payments', 'requests', 'applications', 'violations', 'events', 'announcements'],
  ['billed-dues', 'scheduled-dues', 'shares'],
  ['ledger', 'documents', 'letters', 'unit-notes'],
  ['ledger-journal', 'financial-reports'],
  ['expenses', 'other-income', 'deposits', 'bank-transfers', 'reconciliations'],
  ['bank-accounts', 'bank-records', 'gl-accounts', 'vendors'],
  ['journal'],
  ['notifications', 'deadlines'],
  ['links'],
  ['communities'],
  ['audit-log', 'attachments', 'comments'],
  ['auth', 'files'],
];

function listPaths(directory, excludedNames = []) {
  return readdirSync(new URL(`../${directory}`, import.meta.url))
    .filter((name) => !excludedNames.includes(name))
    .map((name) => `${directory}/${name}`);
}

/** Lists `<directory>/<area>/<name>`. */
function listPathsInAreas(directory) {
  return listPaths(directory).flatMap((areaPath) => listPaths(areaPath));
}

const modulePaths = listPathsInAreas(SERVER_MODULES);
const featurePaths = listPathsInAreas(`${APP_SOURCE}/features`);

function getLayerIndex(modulePath) {
  const layerIndex = SERVER_MODULE_LAYERS.findIndex((layer) => layer.includes(basename(modulePath)));
  if (layerIndex < 0) {
    throw new Error(`SERVER_MODULE_LAYERS does not list a module: modulePath=${modulePath}`);
  }
  return layerIndex;
}

/** No module imports a `routes.ts`, so one may combine modules of any layer. */
function createServerModuleZones(modulePath) {
  const lowerPaths = modulePaths.filter((otherPath) => getLayerIndex(otherPath) > getLayerIndex(modulePath));
  const createZone = (target, allowedPaths) => ({
    target,
    from: SERVER_MODULES,
    except: [modulePath, ...allowedPaths.map((path) => `${path}/index.ts`)].map((path) =>
      path.replace(SERVER_MODULES, '.'),
    ),
    message: 'Import only the index.ts of a module in a lower layer (see lint/import-zones.js).',
  });
  return [
    createZone([`${modulePath}/index.ts`, ...listPaths(modulePath, ['index.ts', 'routes.ts'])], lowerPaths),
    createZone(`${modulePath}/routes.ts`, modulePaths),
  ];
}

function createAppFeatureZone(featurePath) {
  return {
    target: featurePath,
    from: `${APP_SOURCE}/features`,
    except: [featurePath.replace(`${APP_SOURCE}/features`, '.')],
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
      target: listPaths(`${workspace}/src`, ['adapters', 'main.ts']),
      from: `${workspace}/src/adapters`,
      message: 'Only entry points import adapters.',
    },
  ];
}

export const importZones = [
  ...modulePaths.flatMap(createServerModuleZones),
  ...featurePaths.map(createAppFeatureZone),
  ...['apps/server', 'apps/mobile'].flatMap(createEntryPointZones),
  {
    target: listPaths(APP_SOURCE, ['features', 'navigation']),
    from: `${APP_SOURCE}/features`,
    message: 'Only navigation/ imports features.',
  },
  {
    target: `${APP_SOURCE}/ui`,
    from: listPaths(APP_SOURCE, ['ui']),
    message: 'ui/ must not depend on the rest of the app.',
  },
];
