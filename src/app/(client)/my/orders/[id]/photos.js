export { OrderPhotosScreen as default } from '../../../../../components/photos/OrderPhotosScreen';
