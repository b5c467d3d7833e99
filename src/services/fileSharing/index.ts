import type {Foul} from 'domain/foul';
import {truncateToLength} from 'domain/text';
import type {AudioFiles} from 'services/audioFiles';
import {removePath, type FileSystem} from 'services/audioFiles/fileSystem';

/** At 3 UTF-8 bytes per code unit, the file name stays under 255 bytes. */
const MAX_TITLE_LENGTH = 60;

/** The part of react-native-share that the app uses. */
export interface ShareSheet {
  open(options: {
    url: string;
    type: string;
    failOnCancel: boolean;
  }): Promise<unknown>;
}

export interface FileSharing {
  /** Opens the share sheet on a copy named after `title` and `foulLabel`. */
  shareRecording(foul: Foul, title: string, foulLabel: string): Promise<void>;
  removeCopies(gameId: string): Promise<void>;
}

function createFileName(title: string, foulLabel: string): string {
  const baseName = `${truncateToLength(title, MAX_TITLE_LENGTH)} ${foulLabel}`
    // Reserved in a file name, or in the URL that carries it.
    .replace(/[\\/:*?"<>|#%\p{Cc}]/gu, '-')
    .replace(/^[.\s]+/, '');
  return `${baseName}.aac`;
}

export function createFileSharing(
  shareSheet: ShareSheet,
  fileSystem: FileSystem,
  audioFiles: AudioFiles,
): FileSharing {
  const getDirectoryPath = (gameId: string) =>
    `${fileSystem.CachesDirectoryPath}/share/${gameId}`;

  return {
    async shareRecording(foul, title, foulLabel) {
      // A directory per foul: two fouls on one down have the same label.
      const directoryPath = `${getDirectoryPath(foul.gameId)}/${foul.id}`;
      const copyPath = `${directoryPath}/${createFileName(title, foulLabel)}`;
      await fileSystem.mkdir(directoryPath);
      await fileSystem.copyFile(audioFiles.getPath(foul.fileUri), copyPath);
      await shareSheet.open({
        url: `file://${encodeURI(copyPath)}`,
        type: 'audio/aac',
        failOnCancel: false,
      });
    },
    removeCopies: gameId => removePath(fileSystem, getDirectoryPath(gameId)),
  };
}
