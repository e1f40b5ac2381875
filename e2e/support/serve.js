const {createServer} = require("node:http");
const handler = require("serve-handler");

createServer((request, response) => handler(request, response, {public: "dist/web"})).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
