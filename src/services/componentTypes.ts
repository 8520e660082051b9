import type { Coordinates } from '@garaa/domain/common/geo';
import type { Ref } from 'react';

export interface MapPin extends Coordinates {
  id: string;
}

/** A map that fills its parent and clusters its pins. */
export interface VacancyMapProps {
  accessibilityLabel: string;
  /** The camera moves whenever the value changes. */
  center: Coordinates;
  /** A Mapbox zoom level: 11 shows a city, 14 a neighbourhood. */
  zoom: number;
  pins: readonly MapPin[];
  selectedPinId?: string | null;
  userPosition?: Coordinates | null;
  /** False disables every gesture, for a map inside a scrolling screen. Defaults to true. */
  isInteractive?: boolean;
  /** Receives one id for a pin, and all ids for a cluster that zooming cannot separate. */
  onPinsPress?: (pinIds: string[]) => void;
  onMapPress?: (coordinates: Coordinates) => void;
}

export interface AudioPlayerHandle {
  seek(positionSeconds: number): void;
}

/** An audio engine with no interface of its own. */
export interface AudioPlayerProps {
  ref?: Ref<AudioPlayerHandle>;
  url: string;
  isPlaying: boolean;
  rate: number;
  onLoad: (durationSeconds: number) => void;
  onProgress: (positionSeconds: number) => void;
  onEnd: () => void;
  /** The headphones were removed, another app took the audio, or the app left the foreground. */
  onInterrupt: () => void;
  onError: () => void;
}

/** The system's date or time picker, open for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` in date mode and `HH:mm` in time mode; the result has the same format. */
  value: string;
  minimumDay?: string;
  maximumDay?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
