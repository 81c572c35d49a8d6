/** react-native-fs takes plain paths, and removes `file://` from a URI without decoding it. */
export function toFilePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export function toFileUri(filePath: string): string {
  return `file://${encodeURI(filePath)}`;
}
