export const backup = {
  title: 'Backup & sync',
  saved: 'File saved',
  notSaved: 'The file was not saved',
  folderRefused: 'This folder did not take the file. Choose another one. The device reported: %{reason}',
  otherFolder: 'Choose another folder',
};
