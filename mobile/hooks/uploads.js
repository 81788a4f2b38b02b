import { useIsMutating } from '@tanstack/react-query';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { useState } from 'react';
import { LIMITS } from '@townpick/rules';
import { useChange } from './serverData';

const UPLOADS = { mutationKey: ['upload'] };

export const useIsUploading = () => useIsMutating(UPLOADS) > 0;

async function pickAssets({ videos, most }) {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: videos ? ['images', 'videos'] : ['images'],
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        // Together these make iOS hand over JPEG rather than HEIC.
        quality: 0.9,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).catch(() =>
        Promise.reject(
            new Error(`That file could not be opened. Choose a picture${videos ? ' or a video' : ''}.`),
        ),
    );
    if (assets?.length > most) throw new Error(`There is room for ${most} more.`);
    return assets ?? [];
}

/** The server would refuse an oversized file too, but only after a long wait. */
function toFile({ file, uri, fileName, fileSize, mimeType, type }) {
    const [noun, megabytes] =
        type === 'video' ? ['video', LIMITS.videoMegabytes] : ['picture', LIMITS.pictureMegabytes];
    if (fileSize > megabytes * 1024 * 1024) throw new Error(`A ${noun} can be at most ${megabytes} MB.`);
    // A browser's picker gives a File, and React Native's FormData takes a description of one.
    return file ?? { uri, name: fileName ?? 'upload', type: mimeType ?? 'application/octet-stream' };
}

/** Picks files and uploads them in turn, giving each to `onUploaded`. `progress` is null when idle. */
export function useUploads({ documents = false, videos = false, onUploaded }) {
    const [progress, setProgress] = useState(null);
    const [problem, setProblem] = useState(null);
    const upload = useChange(
        (api, file) => (documents ? api.media.uploadDocument : api.media.uploadMedia)(file, setProgress),
        { ...UPLOADS, refresh: false },
    );

    async function pick(most) {
        setProblem(null);
        try {
            for (const asset of await pickAssets({ videos, most })) {
                setProgress(0);
                onUploaded(await upload.run(toFile(asset)));
            }
        } catch (error) {
            setProblem(error.message);
        }
    }
    return { pick, progress: upload.busy ? progress : null, problem };
}
