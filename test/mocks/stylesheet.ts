// Metro compiles stylesheets; under Jest they have no effect.
export {};
