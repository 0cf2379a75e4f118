export const exportTexts = {};
