import { parseLabelFont, renderLabel, type Bitmap, type LabelContent } from '@phone-shop/labels';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { useLabelFormat } from './printer-settings';

/** Returns a function that renders in the saved format. Its first call reads the font. */
export function useRenderLabel(): (content: LabelContent) => Promise<Bitmap> {
  const { printing } = useServices();
  const queryClient = useQueryClient();
  const format = useLabelFormat();

  return async (content) => {
    const font = await queryClient.fetchQuery({
      queryKey: ['labelFont'],
      queryFn: async () => parseLabelFont(await printing.readLabelFont()),
      gcTime: Infinity,
    });
    return renderLabel(content, format, font);
  };
}
