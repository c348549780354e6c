import { encodePng, type LabelContent } from '@phone-shop/labels';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useLabelFormat } from '../printers/printer-settings';
import { useRenderLabel } from '../printers/use-render-label';

export interface LabelImage {
  pngBytes: Uint8Array;
  dataUri: string;
  aspectRatio: number;
}

export function useLabelImage(content: LabelContent): UseQueryResult<LabelImage> {
  const format = useLabelFormat();
  const renderLabel = useRenderLabel();
  return useQuery({
    queryKey: ['labelImage', content, format],
    placeholderData: keepPreviousData,
    gcTime: 0,
    async queryFn(): Promise<LabelImage> {
      const bitmap = await renderLabel(content);
      const pngBytes = encodePng(bitmap, format.dpi);
      return {
        pngBytes,
        dataUri: `data:image/png;base64,${fromByteArray(pngBytes)}`,
        aspectRatio: bitmap.width / bitmap.height,
      };
    },
  });
}
