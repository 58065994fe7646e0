import { useFeedback } from '@/components/feedback/FeedbackContext';
import { useStopCourseMutation } from '@/hooks/treatments';

export function useStopCourse(): (courseId: string) => Promise<void> {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const stopCourse = useStopCourseMutation();

  return async (courseId) => {
    const isConfirmed = await requestConfirmation({
      title: 'Stop this course?',
      message:
        'The remaining doses are removed, and the withdrawal runs from the last recorded dose. Record any dose that was given first.',
      confirmLabel: 'Stop the course',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await stopCourse(courseId);
    showSnackbar('Course stopped');
  };
}
