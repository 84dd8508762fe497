import { type ReactNode, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExportActions } from '../../components/exportActions';
import { type ExportJob, useFileExport } from '../../components/exportActions/useFileExport';
import { isLargeSurvey, useTextExportJobs } from '../../components/exportActions/useTextExportJobs';
import { Header } from '../../components/header';
import type { IconName } from '../../components/icon';
import { MapViewControl } from '../../components/mapViewControl';
import { Screen, screenStyles } from '../../components/screen';
import { SCROLL_PROPS } from '../../components/scrollColumn';
import { type ExportFormat, getExportFileName, MIME_TYPES } from '../../formats/fileNames';
import { listPngLayouts, type PngLayout } from '../../formats/sheet/pngSheet';
import { useAppSelector } from '../../hook/useStore';
import { selectMapContent, selectSurvey } from '../../redux/selectors';
import { ExportPreview } from './components/exportPreview';
import { OptionCard } from './components/optionCard';
import { PngCanvas } from './components/pngCanvas';
import { formatPixelSize, PngOptions } from './components/pngOptions';
import { TherionNotice } from './components/therionNotice';
import { PNG_BACKGROUNDS, type PngBackground } from './pngBackgrounds';
import { usePngCapture } from './usePngCapture';

const FORMATS: { format: ExportFormat; label: string; description: string; icon: IconName }[] = [
  {
    format: 'transfer',
    label: 'App transfer file',
    description: 'Move it to another phone',
    icon: 'phone-portrait-outline',
  },
  { format: 'png', label: 'PNG', description: 'Picture, to scale', icon: 'image-outline' },
  { format: 'svg', label: 'SVG', description: 'Layered drawing, to scale', icon: 'shapes-outline' },
  { format: 'csv', label: 'CSV', description: 'One row per shot', icon: 'grid-outline' },
  {
    format: 'therion',
    label: 'Therion',
    description: 'Centerline and sketch',
    icon: 'map-outline',
  },
];

const DEFAULT_SCALE_DENOMINATOR = 200;

/** Returns the layout at the chosen scale or, where the view does not offer it, the nearest that fits. */
function selectPngLayout(layouts: readonly PngLayout[], scaleDenominator: number): PngLayout {
  const fitting = layouts.filter((layout) => layout.exceededLimit === null);
  return (
    fitting.find(({ sheet }) => sheet.scaleDenominator >= scaleDenominator) ??
    fitting[fitting.length - 1]
  );
}

export function ExportScreen(): ReactNode {
  const survey = useAppSelector(selectSurvey);
  const mapContent = useAppSelector(selectMapContent);
  const pixelRatio = useWindowDimensions().scale;
  const [view, setView] = useState(mapContent.view);
  const [format, setFormat] = useState<ExportFormat>('transfer');
  const [scaleDenominator, setScaleDenominator] = useState(DEFAULT_SCALE_DENOMINATOR);
  const [background, setBackground] = useState<PngBackground>('white');
  const scrollRef = useRef<ScrollView>(null);
  const fileExport = useFileExport();
  const createTextJob = useTextExportJobs();
  const { canvasProps, capturePng } = usePngCapture();

  const isPng = format === 'png';
  const isBusy = fileExport.step !== null;
  const content = useMemo(() => ({ ...mapContent, view }), [mapContent, view]);
  const pngLayouts = useMemo(
    () => (isPng ? listPngLayouts(content, survey.info, pixelRatio) : []),
    [content, isPng, pixelRatio, survey.info],
  );
  const pngLayout = isPng ? selectPngLayout(pngLayouts, scaleDenominator) : null;

  const pngJob: ExportJob = {
    buildFile: async () => ({
      name: getExportFileName(survey.info.name, 'png', view),
      mimeType: MIME_TYPES.png,
      content: await capturePng(
        selectPngLayout(pngLayouts, scaleDenominator),
        PNG_BACKGROUNDS[background].colors,
      ),
      encoding: 'base64',
    }),
  };

  /** Therion's card is the last, so its notice would otherwise open below the fold. */
  function revealTherionNotice(): void {
    if (format === 'therion') scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen>
      <Header title="Export" hasMenu />
      <ScrollView
        ref={scrollRef}
        {...SCROLL_PROPS}
        contentContainerStyle={[screenStyles.column, styles.body]}
        onContentSizeChange={revealTherionNotice}
      >
        <ExportPreview content={content} background={isPng ? background : 'white'} />
        <MapViewControl value={view} onChange={setView} />
        <View role="radiogroup" aria-label="Format" style={styles.formats}>
          {FORMATS.map(({ format: value, description, ...option }) => (
            <OptionCard
              key={value}
              {...option}
              description={
                value === 'png' && pngLayout
                  ? `Picture, ${formatPixelSize(pngLayout)}`
                  : description
              }
              isSelected={value === format}
              onPress={() => setFormat(value)}
            >
              {pngLayout && (
                <PngOptions
                  layouts={pngLayouts}
                  selectedLayout={pngLayout}
                  background={background}
                  isDisabled={isBusy}
                  onScaleChange={setScaleDenominator}
                  onBackgroundChange={setBackground}
                />
              )}
              {format === 'therion' && <TherionNotice />}
            </OptionCard>
          ))}
        </View>
      </ScrollView>
      <ExportActions
        fileExport={fileExport}
        job={isPng ? pngJob : createTextJob(format, view)}
        isSlow={isPng || isLargeSurvey(survey)}
      />
      {canvasProps && <PngCanvas {...canvasProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingTop: 6, paddingBottom: 12 },
  formats: { gap: 8 },
});
