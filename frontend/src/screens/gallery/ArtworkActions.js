import { useMutation } from '@tanstack/react-query';
import { exportDrawingPng } from '../../components/canvas';
import { AppButton, confirmAction, showErrorToast, showToast } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { shareFile } from '../../platform/shareFile';
import { useCurrentUser } from '../../stores/sessionStore';
import { deleteArtwork } from '../../sync/artworkSync';

async function shareArtwork(title, drawing) {
  const words = title.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  await shareFile({
    fileName: `${['sureline', ...words].join('-')}.png`,
    mimeType: 'image/png',
    content: await exportDrawingPng(drawing),
  });
}

/** Share and Delete. `drawing` is undefined until it has loaded. */
export function ArtworkActions({ artwork, drawing }) {
  const userId = useCurrentUser().id;
  const goBack = useGoBack();
  const sharing = useMutation({
    mutationFn: () => shareArtwork(artwork.title, drawing),
    onError: () => showErrorToast("We couldn't share that picture"),
  });
  const deletion = useMutation({
    mutationFn: () => deleteArtwork(userId, { id: artwork.id, ownerId: artwork.userId ?? userId }),
    onError: (error) => showErrorToast("We couldn't delete that picture", error),
    onSuccess() {
      goBack();
      showToast('Picture deleted');
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this picture?',
      message:
        "It will go from every device, and can't be brought back. Scores and stars are kept.",
      confirmTitle: 'Delete picture',
      cancelTitle: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <AppButton
        title="Share image"
        icon="share-outline"
        disabled={!drawing}
        loading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <AppButton
        title="Delete"
        icon="trash-outline"
        variant="outline"
        loading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
