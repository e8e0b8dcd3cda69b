// Tamagui's compiler stays off: it silently drops web styles.
module.exports = { presets: ['babel-preset-expo'] };
