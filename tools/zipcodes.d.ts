declare module 'zipcodes' {
  export interface ZipCode {
    zip: string;
    /** Both coordinates are 0 when the position is unknown. */
    latitude: number;
    longitude: number;
    city: string;
    state: string;
    country: string;
  }

  export const codes: Record<string, ZipCode>;
}
