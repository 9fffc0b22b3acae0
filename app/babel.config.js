module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`. Paper's plugin keeps its unused components out of the bundle.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : ['react-native-paper/babel'],
});
