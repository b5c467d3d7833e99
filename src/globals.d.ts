// Globals of the React Native runtime that its type definitions omit.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;
declare const performance: {now(): number};
