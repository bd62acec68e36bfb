export { ChatMediaScreen as default } from '../components/chatMedia/ChatMediaScreen';
