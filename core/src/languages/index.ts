export { default as en } from './en.json' with { type: 'json' };
export { default as pt } from './pt.json' with { type: 'json' };
