/** The fields of a react-native-video error that identify its cause. */
interface PlayerError {
  errorString?: string;
  code?: number;
}

/** Media3's `ERROR_CODE_DECODER_*` and `ERROR_CODE_DECODING_*`. */
const DECODER_ERROR_PATTERN = /DECOD/;
/** AVFoundation's `decodeFailed`, `decoderNotFound` and `formatUnsupported`. */
const IOS_DECODER_ERROR_CODES = [-11821, -11833, -11864];
/** A browser reports a failed request with this code too, so the clip's codec decides. */
const HTML_SOURCE_NOT_SUPPORTED_CODE = 4;
/** The codecs that some devices cannot decode. */
const CODEC_NAMES: Record<string, string> = {
  hvc1: 'HEVC',
  hev1: 'HEVC',
  dvh1: 'Dolby Vision',
  dvhe: 'Dolby Vision',
  av01: 'AV1',
  vp09: 'VP9',
};

export function isDecoderError(
  { errorString = '', code = 0 }: PlayerError,
  codec: string,
): boolean {
  return code === HTML_SOURCE_NOT_SUPPORTED_CODE
    ? codec.slice(0, 4) in CODEC_NAMES
    : DECODER_ERROR_PATTERN.test(errorString) || IOS_DECODER_ERROR_CODES.includes(code);
}

export function describeUnplayableCodec(codec: string): string {
  const codecName = CODEC_NAMES[codec.slice(0, 4)];
  return codecName
    ? `It was filmed in the ${codecName} format. Open it on another phone, or set the camera to H.264 ("Most Compatible") and film again.`
    : 'Open it on another phone, or film again at a lower resolution.';
}
