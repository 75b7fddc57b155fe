import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';

export const PHOTO_SOURCE_OPTIONS = [
  {
    source: 'camera',
    label: 'Take photo',
    icon: Camera,
    deniedIcon: CameraOff,
    deniedMessage: 'Camera access is off.',
  },
  {
    source: 'library',
    label: 'Choose from library',
    icon: Images,
    deniedIcon: ImageOff,
    deniedMessage: 'Photo library access is off.',
  },
] as const;

export type PhotoSourceOption = (typeof PHOTO_SOURCE_OPTIONS)[number];
