/** On the web, where alone they are imported, a font file resolves to its URL. */
declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
