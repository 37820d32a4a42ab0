const { execSync } = require('node:child_process');

module.exports = function buildServer() {
  execSync('npm run build --workspace server --silent', { stdio: 'inherit' });
};
