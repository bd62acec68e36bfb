export { JoinCompanyScreen as default } from '../../components/companies/JoinCompanyScreen';
