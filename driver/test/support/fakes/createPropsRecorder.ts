import { useEffect } from 'react';

/** Gives a fake component's controls access to the props of its mounted instance. */
export function createPropsRecorder<Props>(componentName: string) {
  let mountedProps: Props | null = null;

  function useRecordedProps(props: Props) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
  }

  function getProps() {
    if (!mountedProps) throw new Error(`${componentName} is not mounted`);
    return mountedProps;
  }

  return { useRecordedProps, getProps, isMounted: () => mountedProps !== null };
}
