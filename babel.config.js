module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from', // Required by zod.
    '@babel/plugin-transform-class-static-block', // Required by mp4box.
  ],
};
