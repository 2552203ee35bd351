const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A web build takes only the icons that it uses, which scripts/subsetIcons.mjs has written.
const ICON_SUBSETS = {
  'MaterialDesignIcons.json': path.join(__dirname, '.cache/iconGlyphs.json'),
  'MaterialDesignIcons.ttf': path.join(__dirname, '.cache/iconFont.json'),
};

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const subset = platform === 'web' && !context.dev && ICON_SUBSETS[path.basename(moduleName)];
  return context.resolveRequest(context, subset || moduleName, platform);
};

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // The default of 14 would draw everything smaller on phones than in the browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
