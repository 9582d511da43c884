/** The title of the demo work order that has something in every tab. */
export const SHOWCASE = /Walk-in cooler not holding temp/;
