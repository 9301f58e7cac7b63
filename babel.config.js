module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // @native-html/render imports Ramda's index, which would bundle all of its functions.
  plugins: ['ramda'],
};
