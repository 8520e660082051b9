// In a web bundle, Metro resolves a font to its URL.
declare module '*.ttf' {
  const url: string;
  export default url;
}
