<resources>
    <style name="Theme.Coppice" parent="Base.Theme.Coppice">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground">@color/card</item>
    </style>
</resources>
