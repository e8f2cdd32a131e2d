import { renderPng, type Colour } from './renderPng';

const { abs, exp, max, min, round, sin, sqrt } = Math;

const NIGHT_SKY = 0x070a18;
const ANTIALIASING_WIDTH = 0.003;

function mixColours(base: Colour, overlay: Colour, opacity: number): Colour {
  if (opacity <= 0) return base;
  if (opacity >= 1) return overlay;
  let colour = 0;
  for (let shift = 0; shift <= 16; shift += 8) {
    const channel =
      ((base >> shift) & 0xff) * (1 - opacity) + ((overlay >> shift) & 0xff) * opacity;
    colour |= round(channel) << shift;
  }
  return colour;
}

/** 1 where `distance` is below `limit` and 0 above it, with a ramp of `edgeWidth` between. */
function getCoverage(distance: number, limit: number, edgeWidth = ANTIALIASING_WIDTH): number {
  return min(1, max(0, 0.5 + (limit - distance) / edgeWidth));
}

function getDistance(x: number, y: number): number {
  return sqrt(x * x + y * y);
}

const JUPITER_RADIUS = 0.31;
const JUPITER_BELTS = [
  { latitude: -0.95, halfWidth: 0.22, colour: 0xb9a584 },
  { latitude: -0.55, halfWidth: 0.035, colour: 0xcba679 },
  { latitude: -0.25, halfWidth: 0.1, colour: 0xb27a50 },
  { latitude: 0, halfWidth: 0.015, colour: 0xe0bf8c },
  { latitude: 0.24, halfWidth: 0.1, colour: 0xb9845a },
  { latitude: 0.62, halfWidth: 0.03, colour: 0xcdae84 },
  { latitude: 0.97, halfWidth: 0.2, colour: 0xbba888 },
];
const JUPITER_MOONS = [
  { x: -0.8, y: 0.05, radius: 0.011 },
  { x: -0.53, y: 0.03, radius: 0.01 },
  { x: 0.59, y: -0.035, radius: 0.015 },
  { x: 0.92, y: -0.06, radius: 0.012 },
];

function getJupiterSurfaceColour(x: number, y: number): Colour {
  const turbulence = 0.012 * sin(x * 17 + y * 23) + 0.007 * sin(x * 37 - y * 11);
  const latitude = y + 0.06 * x + turbulence;
  let colour = 0xeedcb8;
  for (const belt of JUPITER_BELTS) {
    const coverage = getCoverage(abs(latitude - belt.latitude), belt.halfWidth, 0.06);
    colour = mixColours(colour, belt.colour, coverage);
  }
  const spotDistance = getDistance((x - 0.33) / 1.7, y - 0.39);
  colour = mixColours(colour, 0xf3e5c8, getCoverage(spotDistance, 0.125, 0.03));
  colour = mixColours(colour, 0xc8643c, getCoverage(spotDistance, 0.1, 0.03));
  return mixColours(colour, NIGHT_SKY, 0.42 * getDistance(x + 0.1, y + 0.05) ** 4);
}

function getJupiterColour(x: number, y: number): Colour {
  const distance = getDistance(x, y * 1.05);
  let colour = mixColours(NIGHT_SKY, 0x3a3848, 0.5 * exp((JUPITER_RADIUS - distance) * 14));
  for (const moon of JUPITER_MOONS) {
    const coverage = getCoverage(getDistance(x - moon.x, y - moon.y), moon.radius, 0.006);
    colour = mixColours(colour, 0xfff8ea, coverage);
  }
  const coverage = getCoverage(distance, JUPITER_RADIUS);
  if (coverage === 0) return colour;
  const surfaceColour = getJupiterSurfaceColour(x / JUPITER_RADIUS, y / JUPITER_RADIUS);
  return mixColours(colour, surfaceColour, coverage);
}

const SATURN_RADIUS = 0.23;
const SATURN_RINGS = [
  { radius: 0.32, halfWidth: 0.03, colour: 0x5d5446 },
  { radius: 0.4, halfWidth: 0.05, colour: 0xe4d2a8 },
  { radius: 0.5, halfWidth: 0.032, colour: 0xb3a283 },
];

function getSaturnColour(imageX: number, imageY: number): Colour {
  // The axes are rotated by 16 degrees.
  const x = imageX * 0.96 - imageY * 0.28;
  const y = imageX * 0.28 + imageY * 0.96;
  const bandColour = mixColours(0xecd7a2, 0xc9a469, 0.4 + 0.3 * sin((y + x * x) * 60));
  const shade = 0.4 * (getDistance(x + 0.04, y + 0.02) / SATURN_RADIUS) ** 3;
  const globeCoverage = getCoverage(getDistance(x, y * 1.08), SATURN_RADIUS);
  let colour = mixColours(NIGHT_SKY, mixColours(bandColour, NIGHT_SKY, shade), globeCoverage);
  const ringVisibility = y > 0 ? 1 : 1 - globeCoverage;
  for (const ring of SATURN_RINGS) {
    const coverage = getCoverage(abs(getDistance(x, y * 3) - ring.radius), ring.halfWidth, 0.007);
    colour = mixColours(colour, ring.colour, coverage * ringVisibility);
  }
  return colour;
}

const RIDGES = [
  { baseline: 0.1, phase: 1, colour: 0xb5627c },
  { baseline: 0.19, phase: 3.4, colour: 0x7d4473 },
  { baseline: 0.28, phase: 5.2, colour: 0x472d5c },
  { baseline: 0.39, phase: 8.3, colour: 0x1e1836 },
];

function getSunsetColour(x: number, y: number): Colour {
  const sunDistance = getDistance(x - 0.22, y - 0.02);
  let colour = mixColours(0x2c2a66, 0xf58f6c, (y + 0.5) / 0.6);
  colour = mixColours(colour, 0xffd58a, 0.9 * exp(-sunDistance * 4.5));
  colour = mixColours(colour, 0xfff3cf, getCoverage(sunDistance, 0.085));
  for (const ridge of RIDGES) {
    const height = 0.04 * sin(x * 4.5 + ridge.phase) + 0.014 * sin(x * 13 + ridge.phase * 2);
    colour = mixColours(colour, ridge.colour, getCoverage(ridge.baseline - height, y));
  }
  return colour;
}

export const jupiterPng = renderPng(980, 420, getJupiterColour);
export const saturnPng = renderPng(720, 450, getSaturnColour);
export const sunsetPng = renderPng(720, 450, getSunsetColour);
