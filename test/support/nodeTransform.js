/** Compiles TypeScript for Node itself, without the phone's Babel preset. */
module.exports = {
  '\\.ts$': [
    'babel-jest',
    {
      configFile: false,
      presets: [
        ['@babel/preset-env', { targets: { node: 'current' } }],
        '@babel/preset-typescript',
      ],
    },
  ],
};
