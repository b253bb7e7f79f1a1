<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:pivotX="20"
        android:pivotY="20"
        android:rotation="40"
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="-7.57"
        android:translateY="-8.22">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12.5,22.5h15v7a7.5,7.5 0 0 1 -15,0z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12.5,20.8C10.5,12 14.5,5.5 20,1.5c5.5,4 9.5,10.5 7.5,19.3H20.85L20.85,17.37L24.18,14.22A0.85,0.85 0 0 0 23.02,12.98L20.85,15.03V9A0.85,0.85 0 0 0 19.15,9L19.15,12.04L17.58,10.58A0.85,0.85 0 0 0 16.42,11.82L19.15,14.37V20.8z" />
    </group>
</vector>
