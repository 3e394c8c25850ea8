/** Keeps the screen from timing out, until the function that it returns is called. */
export type StayAwake = () => () => void;
