/** A path as the value of a filter's option. FFmpeg unescapes it twice: for the graph, then for the option. */
export const filterPath = (path: string): string => path.replace(/[\\':=]/g, '\\$&').replace(/[\\'[\],;]/g, '\\$&');
