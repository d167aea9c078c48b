import { type Color, parseColor } from "./color";

export interface Lighting {
  /** The local hour at which a photo in this light is dated. */
  hour: number;
  /** Height of the sun above the horizon, in canvas heights. */
  sunElevation: number;
  zenith: Color;
  midSky: Color;
  horizon: Color;
  sunlight: Color;
  shadow: Color;
  haze: Color;
}

export const DAWN: Lighting = {
  hour: 7,
  sunElevation: 0.05,
  zenith: parseColor("#4f6ca6"),
  midSky: parseColor("#c4a3bd"),
  horizon: parseColor("#ffd2a8"),
  sunlight: parseColor("#ffc4a8"),
  shadow: parseColor("#4d5684"),
  haze: parseColor("#b7a2bb"),
};

export const MORNING: Lighting = {
  hour: 9,
  sunElevation: 0.95,
  zenith: parseColor("#3470b8"),
  midSky: parseColor("#86b4dc"),
  horizon: parseColor("#e6ebe6"),
  sunlight: parseColor("#fff3d9"),
  shadow: parseColor("#50668c"),
  haze: parseColor("#a9c2d6"),
};

export const NOON: Lighting = {
  hour: 13,
  sunElevation: 0.9,
  zenith: parseColor("#1753a8"),
  midSky: parseColor("#5a9fdf"),
  horizon: parseColor("#cfe5f3"),
  sunlight: parseColor("#ffffff"),
  shadow: parseColor("#536f9c"),
  haze: parseColor("#93b8dc"),
};

export const GOLDEN_HOUR: Lighting = {
  hour: 17,
  sunElevation: 0.16,
  zenith: parseColor("#4a7ba6"),
  midSky: parseColor("#c2bba8"),
  horizon: parseColor("#ffd48a"),
  sunlight: parseColor("#ffd590"),
  shadow: parseColor("#51506b"),
  haze: parseColor("#dcb58a"),
};

export const SUNSET: Lighting = {
  hour: 18,
  sunElevation: 0.07,
  zenith: parseColor("#2c3a6b"),
  midSky: parseColor("#c7686a"),
  horizon: parseColor("#ffa545"),
  sunlight: parseColor("#ffa45c"),
  shadow: parseColor("#3a3054"),
  haze: parseColor("#a8646a"),
};

export const DUSK: Lighting = {
  hour: 19,
  sunElevation: -0.12,
  zenith: parseColor("#101c4a"),
  midSky: parseColor("#474a8f"),
  horizon: parseColor("#ee8f72"),
  sunlight: parseColor("#d98a8c"),
  shadow: parseColor("#232750"),
  haze: parseColor("#514a7d"),
};

export const NIGHT: Lighting = {
  hour: 22,
  sunElevation: -2,
  zenith: parseColor("#03060f"),
  midSky: parseColor("#0a1530"),
  horizon: parseColor("#1f3652"),
  sunlight: parseColor("#5f7fa0"),
  shadow: parseColor("#121c33"),
  haze: parseColor("#13233a"),
};
