// Loaded into each of the server's threads: notes the inode of every file that one of them syncs.
const fs = require("node:fs");

const { fsyncSync } = fs;
fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  fs.appendFileSync(process.env.SYNC_RECORD, `${fs.fstatSync(descriptor).ino}\n`);
};
require("node:module").syncBuiltinESMExports();
