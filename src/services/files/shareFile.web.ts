// In a browser expo-sharing shares addresses, not files, so there a file is only downloaded.
export const shareFile = undefined;
