const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const serveStatic = require('serve-static');

const { withKinloop } = require('../metro.shared');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// The browser preview loads map tiles by URL, so they stay out of the module graph.
const serveAssets = serveStatic(path.join(__dirname, '../assets'));
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
  const middleware = request.url.startsWith('/map-tiles/') ? serveAssets : metroMiddleware;
  middleware(request, response, next);
};

module.exports = withKinloop(config);
