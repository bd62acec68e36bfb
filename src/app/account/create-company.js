export { CreateCompanyScreen as default } from '../../components/companies/CreateCompanyScreen';
