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
            android:fillColor="#047857"
            android:pathData="M12.5,22.5h15v7a7.5,7.5 0 0 1 -15,0z" />
        <path
            android:fillColor="#43B05C"
            android:pathData="M12.5,20.8C10.5,12 14.5,5.5 20,1.5c5.5,4 9.5,10.5 7.5,19.3z" />
        <path
            android:pathData="M20,20.8V9M20,17l3.6,-3.4M20,14l-3,-2.8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.3" />
    </group>
</vector>
