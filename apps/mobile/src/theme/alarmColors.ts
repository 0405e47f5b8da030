/** `ink` is for text on `wash`, and for a mark on a card. */
export interface AlarmColor {
  ink: string;
  wash: string;
}

/** One for each of the five alarms, so that the shifts of a rota show apart on the calendar. */
export const ALARM_COLORS: Record<'light' | 'dark', readonly AlarmColor[]> = {
  light: [
    { ink: '#9C4A2C', wash: '#F3E1D7' },
    { ink: '#3A6543', wash: '#E0EBDC' },
    { ink: '#3C5A86', wash: '#DFE8F3' },
    { ink: '#765910', wash: '#F5EBD0' },
    { ink: '#74487F', wash: '#EDE1F0' },
  ],
  dark: [
    { ink: '#E3A084', wash: '#43332B' },
    { ink: '#9CC4A1', wash: '#2C3A2D' },
    { ink: '#9FBCDF', wash: '#2B3544' },
    { ink: '#DDC07A', wash: '#3F3620' },
    { ink: '#CDA9D6', wash: '#3C2F41' },
  ],
};
