// Runs Expo's CLI. Its dev server calls `Promise.withResolvers` on every reload, and Node 20 does not have it.
require('promise.withresolvers/auto');
require('expo/bin/cli');
