<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="20"
        android:pivotY="20"
        android:rotation="40"
        android:scaleX="1.45"
        android:scaleY="1.45"
        android:translateX="34.87"
        android:translateY="33.56">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12.5,22.5h15v7a7.5,7.5 0 0 1 -15,0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12.5,20.8C10.5,12 14.5,5.5 20,1.5c5.5,4 9.5,10.5 7.5,19.3H20.65L20.65,17.28L24.05,14.07A0.65,0.65 0 0 0 23.15,13.13L20.65,15.49V9A0.65,0.65 0 0 0 19.35,9L19.35,12.5L17.44,10.72A0.65,0.65 0 0 0 16.56,11.68L19.35,14.28V20.8z" />
    </group>
</vector>
