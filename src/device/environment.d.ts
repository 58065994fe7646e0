declare namespace NodeJS {
  interface ProcessEnv {
    /** The API's base URL. The bundler inlines it. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
