declare module '*.wasm' {
  /** The URL under which Metro serves the file. */
  const url: string;
  export default url;
}
