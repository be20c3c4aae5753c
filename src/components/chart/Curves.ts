// On a phone Skia is part of the app.
export { SkiaCurves as Curves } from './SkiaCurves';
