// Jest loads this file in place of global.css: it computes no class names.
export {};
