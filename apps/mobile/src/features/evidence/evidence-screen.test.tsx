import { screen } from '@testing-library/react-native';
import { keepPhoto, renderOpenVisit } from '../../../test/pages/visit-page';
import { tapControl, waitUntilSynced } from '../../../test/render-app';
import { getReview } from '../../../test/server';

describe('Evidence', () => {
  it('removes a sent photo from the server and from the phone', async () => {
    const { device, promoter, visit } = await renderOpenVisit();
    await keepPhoto();
    await waitUntilSynced();

    await tapControl(/^Photo taken at/);
    await tapControl('Remove this file');
    await tapControl('Remove');
    await screen.findByText('Evidence');
    await waitUntilSynced();

    expect([(await getReview(promoter, visit)).mediaItems, [...device.files]]).toEqual([[], []]);
  });
});
