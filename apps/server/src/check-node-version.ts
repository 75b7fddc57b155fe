// An entry point imports this first: on Node 20, loading argon2 crashes the process without a message.

const MIN_NODE_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node) < MIN_NODE_MAJOR_VERSION) {
  console.error(`HOA Board needs Node ${MIN_NODE_MAJOR_VERSION} or later: version=${process.versions.node}`);
  process.exit(1);
}
