import { useDispatch, useSelector } from 'react-redux';
import { changeLanguage, selectLanguage } from '../store/slices/languageSlice';

export default function useLanguage() {
  const dispatch = useDispatch();
  return {
    language: useSelector(selectLanguage),
    changeLanguage: language => dispatch(changeLanguage(language)),
  };
}
