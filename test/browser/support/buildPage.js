const { execFileSync } = require('node:child_process');

/** Jest global setup: builds the page once, so that each test only serves static files. */
module.exports = async function buildPage() {
    execFileSync('npx', ['vite', 'build', 'dev', '--logLevel', 'error'], { stdio: 'inherit', env: { ...process.env, NODE_ENV: 'production' } });
};
