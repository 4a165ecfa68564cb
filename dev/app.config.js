const { name, slug, scheme, version } = require('@galpi/mobile/app.json').expo;

// The slug and scheme are mobile's, so that its development build connects to this workspace's bundler.
module.exports = { name, slug, scheme, version, userInterfaceStyle: 'automatic', web: { output: 'single' } };
