module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's barrel, so that only the components in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
