module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Leaves the unused parts of Paper out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
